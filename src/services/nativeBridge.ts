// SEAM
export interface NativeBridge {
  clearAll(): Promise<void>;
}

export function createNativeBridge(): NativeBridge {
  return { clearAll: async () => {} };
}
