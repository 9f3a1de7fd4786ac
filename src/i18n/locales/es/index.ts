import agenda from './agenda.json';
import audio from './audio.json';
import backup from './backup.json';
import camera from './camera.json';
import common from './common.json';
import drawing from './drawing.json';
import exportStrings from './export.json';
import grid from './grid.json';
import notebook from './notebook.json';
import notes from './notes.json';
import reader from './reader.json';
import search from './search.json';
import settings from './settings.json';
import teacher from './teacher.json';
import trash from './trash.json';
import viewer from './viewer.json';

export const es = {
  agenda,
  audio,
  backup,
  camera,
  common,
  drawing,
  export: exportStrings,
  grid,
  notebook,
  notes,
  reader,
  search,
  settings,
  teacher,
  trash,
  viewer,
};
