export interface PushTables {
  /** Only that a device is owed word of a notice. What the push says is read at hand-over. */
  pushes: {
    deviceKey: number;
    noticeId: string;
    queuedAt: number;
    /** Orders the pushes that were queued together, oldest notice first. */
    position: number;
  };
}
