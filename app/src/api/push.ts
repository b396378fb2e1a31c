export const usePushOffer = () => () => {};
