import { processCommandQueue } from './processCommandQueue';

/** Takes the JSON of `ProcessorInput` and returns the JSON of `ProcessorOutput`. */
export function processCommandQueueJson(inputJson: string): string {
  return JSON.stringify(processCommandQueue(JSON.parse(inputJson)));
}
