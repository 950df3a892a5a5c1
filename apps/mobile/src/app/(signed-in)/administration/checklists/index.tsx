export { ChecklistListScreen as default } from '../../../../features/checks/ChecklistListScreen';
