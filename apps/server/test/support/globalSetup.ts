export { assertDatabaseServerAnswers as setup } from '../../dev/databases';
