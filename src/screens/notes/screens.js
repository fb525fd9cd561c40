import AddendumScreen from './AddendumScreen';
import NoteScreen from './NoteScreen';
import UnsignedNotesScreen from './UnsignedNotesScreen';

export default {
  Addendum: AddendumScreen,
  Note: NoteScreen,
  UnsignedNotes: UnsignedNotesScreen,
};
