/** The part of `WebSocket` that the app uses, driven by a test. */
export class FakeSocket {
  static readonly openSockets = new Set<FakeSocket>()

  readonly sentMessages: string[] = []
  onopen: (() => void) | null = null
  onmessage: ((event: { data: string }) => void) | null = null
  onclose: ((event: { code: number }) => void) | null = null

  constructor(readonly url: string) {
    FakeSocket.openSockets.add(this)
  }

  static broadcastChange(resource: string): void {
    for (const socket of FakeSocket.openSockets) {
      socket.onmessage?.({ data: JSON.stringify({ resource }) })
    }
  }

  send(message: string): void {
    this.sentMessages.push(message)
  }

  close(code = 1000): void {
    FakeSocket.openSockets.delete(this)
    this.onclose?.({ code })
  }
}
