export { ProjectAdminScreen as default } from '../../../../features/projects/ProjectAdminScreen';
