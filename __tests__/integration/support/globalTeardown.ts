export default async function closeSharedServer() {
  await globalThis.sharedTestServer.close();
}
