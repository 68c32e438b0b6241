export { PlanEditorScreen as default } from '../../screens/setup/PlanEditorScreen';
