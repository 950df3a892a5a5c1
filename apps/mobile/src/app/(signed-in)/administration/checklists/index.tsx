export { ChecklistAdminScreen as default } from '../../../../features/checks/ChecklistAdminScreen';
