const SMALLEST_STEP = 4;

/** Turns the page's indents into levels, since a phone has room for only a little of each. */
export class Outline {
  private open: { marker: string; start: number }[] = [];

  levelOf(marker: string | undefined, start: number): number {
    // Items of one kind are level, however their writer lined them up.
    const sibling = this.open.findIndex(item => item.marker === marker);
    const outer =
      sibling < 0
        ? this.open.filter(item => item.start <= start - SMALLEST_STEP)
        : this.open.slice(0, sibling);
    this.open = marker ? [...outer, { marker, start }] : outer;
    return outer.length;
  }

  end(): void {
    this.open = [];
  }
}
