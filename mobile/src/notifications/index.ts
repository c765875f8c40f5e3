export { pushService } from './local-push-service';
export type { PushAlert, PushService } from './push-service';
