export { OwnReportsPage as default } from '@/features/safety';
