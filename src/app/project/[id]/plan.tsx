export { DesignerScreen as default } from '../../../features/designer/designer-screen';
