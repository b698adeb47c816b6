export { Panes as default } from '../../shell/Panes';
