export { ChecklistFormScreen as default } from '../../../../features/checks/ChecklistFormScreen';
