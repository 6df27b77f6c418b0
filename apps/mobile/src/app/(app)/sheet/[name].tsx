export { SheetLinkScreen as default } from '../../../features/shell/linked-sheet';
