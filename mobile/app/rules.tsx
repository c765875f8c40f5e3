export { RulesPage as default } from '@/features/moderation';
