import { TurboModuleRegistry, type TurboModule } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** Returns the host that served the debug bundle, which also runs the API. */
function getMetroHost(): string {
  const scriptUrl =
    TurboModuleRegistry.get<SourceCodeModule>('SourceCode')?.getConstants()
      .scriptURL;
  return scriptUrl?.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
}

export function resolveApiUrl(build: {
  releaseApiUrl: string;
  isDebugBuild: boolean;
}): string {
  if (build.isDebugBuild) {
    return `http://${getMetroHost()}:${DEVELOPMENT_API_PORT}`;
  }
  if (!build.releaseApiUrl.startsWith('https://')) {
    throw new Error(
      `apiUrl in app.json must start with https://, received "${build.releaseApiUrl}".`,
    );
  }
  return build.releaseApiUrl.replace(/\/+$/, '');
}
