declare module 'pino-roll' {
  import type { DestinationStream } from 'pino';

  export default function roll(options: {
    file: string;
    frequency: 'daily';
    dateFormat: string;
    mkdir: boolean;
    sync: boolean;
  }): Promise<DestinationStream>;
}
