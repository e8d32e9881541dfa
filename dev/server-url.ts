/**
 * Returns the URL of the server that `npm run dev` starts beside the bundler at `bundlerHost`,
 * or undefined when it starts none.
 */
export function getDevelopmentServerUrl(bundlerHost: string): string | undefined {
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  return port ? `http://${new URL(`http://${bundlerHost}`).hostname}:${port}` : undefined;
}
