/** Letters are read by the bundled worker, and some tests run the command as a process. */
export default async function buildCommand() {
  if (!process.env.ALREADY_BUILT) {
    await import('../../../scripts/bundleCommand');
  }
}
