export * from './moderation/decisions';
export * from './moderation/endpoints';
export * from './moderation/reports';
export * from './moderation/cases';
