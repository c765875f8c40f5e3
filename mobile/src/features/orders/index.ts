export { IncomingOrders } from './components/IncomingOrders';
export { OrderAction } from './components/OrderAction';
export { OrderPage } from './components/OrderPage';
export { OrdersPage } from './components/OrdersPage';
export { OrderWatcher } from './components/OrderWatcher';
