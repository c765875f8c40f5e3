export { OrderAction } from './components/OrderAction';
export { IncomingOrders } from './components/IncomingOrders';
