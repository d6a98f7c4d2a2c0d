import type { Coordinates } from '@/domain/coordinates';
import type { PermissionStatus } from '@/services/types';

export function createFakeLocationSource() {
  const source = {
    permissionStatus: 'undetermined' as PermissionStatus,
    /** What the user answers when the system prompt appears. */
    promptAnswer: 'granted' as PermissionStatus,
    /** Central Manchester. Null makes `getPosition` reject, as without a fix. */
    position: { lat: 53.480759, lon: -2.242631 } as Coordinates | null,

    getPermission: async (): Promise<PermissionStatus> => source.permissionStatus,
    async requestPermission(): Promise<PermissionStatus> {
      if (source.permissionStatus === 'undetermined') source.permissionStatus = source.promptAnswer;
      return source.permissionStatus;
    },
    async getPosition(): Promise<Coordinates> {
      if (!source.position) throw new Error('No position fix');
      return source.position;
    },
  };
  return source;
}
