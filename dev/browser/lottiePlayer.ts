import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import playerWasmModule from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { Asset } from 'expo-asset';

/** Lottie's browser build downloads its WebAssembly from a CDN unless it is given a local URL. */
export function configureLottiePlayer(): void {
  setWasmUrl(Asset.fromModule(playerWasmModule).uri);
}
