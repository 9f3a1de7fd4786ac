// Lengths count grapheme clusters, so an emoji is one character.
export const MAX_FOLDER_NAME_LENGTH = 60;
export const MAX_CLASS_TITLE_LENGTH = 80;
export const MAX_AGENDA_TITLE_LENGTH = 100;
export const MAX_TEACHER_LABEL_LENGTH = 60;
export const MAX_CAPTION_LENGTH = 300;

export const MAX_CLASS_NUMBER = 999_999_999;

export const DELETED_RETENTION_DAYS = 30;

export const MAX_IMAGE_SIDE_PX = 2560;
export const THUMBNAIL_SIDE_PX = 960;
