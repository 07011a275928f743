export interface PictureTables {}
