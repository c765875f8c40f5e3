export { AssistantComposer } from './components/AssistantComposer';
export { AssistantStarters, PlannerEntry } from './components/AssistantStarters';
export { AssistantTurns } from './components/AssistantTurns';
export { useAssistantChat } from './conversation';
