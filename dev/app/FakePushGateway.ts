import type { AxiosInstance } from 'axios';
import { attemptAsync } from 'es-toolkit';

import type { MessageHandler, PushGateway } from '@/services/alerts/alertAdapters';

import { devPushesSchema } from '../protocol';

const PUSH_POLL_INTERVAL_MS = 3_000;

/** Adds the pushes of `npm run dev:simulate -- frost` to the messages of `productionGateway`. */
export class FakePushGateway implements PushGateway {
  private handler: MessageHandler | undefined;
  private lastSequence: number | undefined;
  private isListening = false;

  constructor(
    private readonly productionGateway: PushGateway,
    private readonly devServerClient: AxiosInstance
  ) {}

  register(): Promise<string | null> {
    return this.productionGateway.register();
  }

  onMessage(handler: MessageHandler): void {
    this.handler = handler;
    this.productionGateway.onMessage(handler);
  }

  poll(): Promise<void> {
    if (!this.isListening) void this.listenForPushes();
    return this.productionGateway.poll();
  }

  private async listenForPushes(): Promise<void> {
    this.isListening = true;
    // The app already reports an unreachable server, so a failed request is only repeated.
    await attemptAsync(() => this.receivePushes());
    setTimeout(() => void this.listenForPushes(), PUSH_POLL_INTERVAL_MS);
  }

  private async receivePushes(): Promise<void> {
    const params = { after: this.lastSequence ?? 0 };
    const response = await this.devServerClient.get<unknown>('/dev/pushes', { params });
    const { pushes } = devPushesSchema.parse(response.data);
    // The first response holds the pushes that were sent before the app started.
    const newPushes = this.lastSequence === undefined ? [] : pushes;
    this.lastSequence = pushes.at(-1)?.sequence ?? params.after;
    for (const { alert } of newPushes) await this.handler?.(alert);
  }
}
