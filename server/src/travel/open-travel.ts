import { createTravel, type TravelContext } from "./create-travel";
import { fault } from "./fault";
import { formulaProvider } from "./formula-provider";
import { adoptNewestNetwork } from "./networks";
import type { TravelTimeProvider } from "./provider";
import type { Travel } from "./travel";
import { loadEngine } from "./valhalla/embedded-engine";
import { INSTALL_ENGINE } from "./valhalla/engine";
import { connectEngine } from "./valhalla/service-engine";
import { valhallaProvider } from "./valhalla/valhalla-provider";

interface TravelOptions extends TravelContext {
  dataDir: string;
  valhallaUrl?: string;
}

async function chooseProvider({ dataDir, valhallaUrl, log }: TravelOptions): Promise<TravelTimeProvider> {
  if (valhallaUrl) return valhallaProvider(await connectEngine(valhallaUrl, log));
  const network = await adoptNewestNetwork(dataDir);
  if (!network) return formulaProvider;
  try {
    return valhallaProvider(await loadEngine(network));
  } catch (error) {
    log.error(
      fault(error),
      `Streets are imported but the engine didn't load, so times are approximate. ${INSTALL_ENGINE}`,
    );
    return formulaProvider;
  }
}

/** Routes through `valhallaUrl` if set, else on the imported streets if there are any, else by the formula. */
export async function openTravel(options: TravelOptions): Promise<Travel> {
  const provider = await chooseProvider(options);
  options.log.info({ provider: provider.id() }, "Travel times are ready");
  return createTravel(provider, options);
}
