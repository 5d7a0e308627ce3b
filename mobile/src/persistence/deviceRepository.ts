import {v4 as createUuid} from 'uuid';

import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';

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
  database: AccountDatabase,
): Promise<Device | null> => {
  const [device] = await database.queryRows<Device>(
    `SELECT ${DEVICE_COLUMNS} FROM devices
     WHERE id = (SELECT last_device_id FROM accounts WHERE id = :ownerId)`,
  );
  return device ?? null;
};

const setLastDeviceId = async (
  database: AccountDatabase,
  deviceId: string | null,
): Promise<void> => {
  await database.runStatement(
    'UPDATE accounts SET last_device_id = :deviceId WHERE id = :ownerId',
    {deviceId},
  );
};

/** A known `btAddress` keeps its id. */
export const saveConnectedDevice = (
  database: AccountDatabase,
  {btAddress, name}: Pick<Device, 'btAddress' | 'name'>,
): Promise<Device> =>
  database.runTransaction(async transaction => {
    const [device] = await transaction.queryRows<Device>(
      `INSERT INTO devices (owner_id, id, bt_address, name, last_connected_at)
       VALUES (:ownerId, :id, :btAddress, :name, :now)
       ON CONFLICT DO UPDATE SET name = :name, last_connected_at = :now
       RETURNING ${DEVICE_COLUMNS}`,
      {
        id: createUuid(),
        btAddress,
        name,
        now: new Date().toISOString(),
      },
    );
    await setLastDeviceId(transaction, device.id);
    return device;
  });

/** Keeps the device's row, because readings refer to it. */
export const clearLastConnectedDevice = (
  database: AccountDatabase,
): Promise<void> => setLastDeviceId(database, null);
