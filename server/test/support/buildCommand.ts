/** Some tests run the command as a process, so it is bundled first. */
export default async function buildCommand() {
  await import('../../../scripts/bundleCommand');
}
