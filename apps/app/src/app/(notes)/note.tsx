export { NoteScreen as default } from '../../note/NoteScreen';
