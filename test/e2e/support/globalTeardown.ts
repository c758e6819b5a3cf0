export default async function tearDownTests() {
  await globalThis.appServer?.stop();
}
