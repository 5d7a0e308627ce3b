import {v4 as createUuid} from 'uuid';

import type {Database} from '@bhunadi/mobile/src/persistence/Database';

type Device = {
  id: string;
  btAddress: string;
  name: string;
  lastConnectedAt: string;
  firmware: string | null;
};

const DEVICE_COLUMNS = `
  id, bt_address AS btAddress, name, last_connected_at AS lastConnectedAt, firmware`;

export const findLastConnectedDevice = async (
  database: Database,
  ownerId: string,
): Promise<Device | null> => {
  const [device] = await database.queryRows<Device>(
    `SELECT ${DEVICE_COLUMNS} FROM devices
     WHERE id = (SELECT last_device_id FROM accounts WHERE id = :ownerId)`,
    {ownerId},
  );
  return device ?? null;
};

const setLastDeviceId = async (
  database: Database,
  ownerId: string,
  deviceId: string | null,
): Promise<void> => {
  await database.runStatement(
    'UPDATE accounts SET last_device_id = :deviceId WHERE id = :ownerId',
    {ownerId, deviceId},
  );
};

/** A known `btAddress` keeps its id. */
export const saveConnectedDevice = (
  database: Database,
  ownerId: string,
  {btAddress, name}: Pick<Device, 'btAddress' | 'name'>,
): Promise<Device> =>
  database.runTransaction(async transaction => {
    const [device] = await transaction.queryRows<Device>(
      `INSERT INTO devices (owner_id, id, bt_address, name, last_connected_at)
       VALUES (:ownerId, :id, :btAddress, :name, :now)
       ON CONFLICT DO UPDATE SET name = :name, last_connected_at = :now
       RETURNING ${DEVICE_COLUMNS}`,
      {
        ownerId,
        id: createUuid(),
        btAddress,
        name,
        now: new Date().toISOString(),
      },
    );
    await setLastDeviceId(transaction, ownerId, device.id);
    return device;
  });

/** Keeps the device's row, because readings refer to it. */
export const clearLastConnectedDevice = (
  database: Database,
  ownerId: string,
): Promise<void> => setLastDeviceId(database, ownerId, null);
