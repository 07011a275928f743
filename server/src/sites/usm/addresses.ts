export const MENU =
  /^\/(?!_)([\w.-]+)\/([A-Z][A-Z\d_]{2,}|\w+(?=\/list))(?:\/(?:list(?:\.do)?|index\.do)?)?\/?$/;
export const SCHOOL_POST = /^\/(?!_)([\w.-]+)\/(\w+)\/view\/(\d+)(?:\.do)?\/?$/;
export const CLASS_HOME =
  /^\/_class\/([\w.-]+)\/(\d{4})\/(\w+)(?:\/(?:index\.do)?)?$/;
export const CLASS_POST =
  /^\/_class\/board\/view\/([\w.-]+)\/\d{4}\/(\w+)\/(\w+)\/(\d+)(?:\.do)?\/?$/;
