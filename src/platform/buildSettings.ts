// Metro and Vite resolve this import to settings.json where that file exists.
import file from '../../settings.example.json';

/** An empty string means that the build has no such setting. */
export interface BuildSettings {
  apiUrl: string;
  mapboxToken: string;
  feedbackEmail: string;
}

const given: Partial<BuildSettings> = file;

export const buildSettings: BuildSettings = {
  apiUrl: given.apiUrl?.trim() ?? '',
  mapboxToken: given.mapboxToken?.trim() ?? '',
  feedbackEmail: given.feedbackEmail?.trim() ?? '',
};
