/** Returns a list that collects each push token that the server accepts from `device`. */
export function recordRegisteredTokens(device) {
  const tokens = [];
  const { fetch } = device;
  device.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (url.endsWith('/me/push-tokens') && response.ok) tokens.push(JSON.parse(init.body).token);
    return response;
  };
  return tokens;
}
