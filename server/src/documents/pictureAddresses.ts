export const PICTURES_PATH = '/pictures/';

/** Written HTML names its pictures by index until it is known whose they are. */
export function withPictureIds(
  html: string,
  idAt: (index: number) => string | undefined,
): string {
  return html.replace(
    /(?<=<img src="\/pictures\/)\d+(?=")/g,
    index => idAt(Number(index)) ?? index,
  );
}
