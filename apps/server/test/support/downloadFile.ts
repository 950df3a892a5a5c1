/** Throws unless the request succeeded. */
export async function downloadFile(user: { accessToken: string }, path: string) {
  const response = await fetch(`${process.env.TEST_SERVER_URL}${path}`, {
    headers: { authorization: `Bearer ${user.accessToken}` },
  });
  if (!response.ok) throw new Error(`GET ${path} answered ${response.status}: ${await response.text()}`);
  return { headers: response.headers, content: Buffer.from(await response.arrayBuffer()) };
}
