export async function fetchGenerated(name: string): Promise<Response> {
  const response = await fetch(`/generated/${name}`);
  if (!response.ok) throw new Error(`The app's "${name}" file could not be loaded (${response.status}).`);
  return response;
}

export async function readStationPackBytes(): Promise<Uint8Array> {
  return new Uint8Array(await (await fetchGenerated('stations.bin')).arrayBuffer());
}

export async function readPlacesJson(): Promise<string> {
  return (await fetchGenerated('places.json')).text();
}
