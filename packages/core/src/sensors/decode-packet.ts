import { PACKET_LAYOUTS, type PacketField, type PacketFieldName } from './packet-layouts';
import { findSensorType } from './sensor-types';

/** Values as sent, without a plausibility check. A field that the packet does not carry is absent. */
export interface SensorPacket extends Partial<Record<PacketFieldName, number>> {
  /** Absent when the heart-rate sensor cannot detect contact. */
  hasSkinContact?: boolean;
}

const CONTACT_DETECTED_BIT = 1;
const CONTACT_SUPPORTED_BIT = 2;
const BIKE_CADENCE_FLAG = 1 << 2;

/** Packet length by flags for Life Fitness bikes, which send cadence with its flag clear. */
const UNFLAGGED_CADENCE_LENGTHS = new Map([
  [0x09fa, 26],
  [0x0bfa, 27],
  [0x19fa, 28],
  [0x1bfa, 29],
]);

function isBitSet(flags: number, bitIndex: number): boolean {
  return (flags & (1 << bitIndex)) !== 0;
}

function isFieldPresent({ ifSet, ifClear }: PacketField, flags: number): boolean {
  if (ifSet !== undefined) return isBitSet(flags, ifSet);
  return ifClear === undefined || !isBitSet(flags, ifClear);
}

// DataView has no 24-bit accessor, and bit shifts would make a 32-bit value signed.
function readInteger(bytes: Uint8Array, offset: number, { byteCount, isSigned }: PacketField): number {
  const value = bytes.subarray(offset, offset + byteCount).reduceRight((high, byte) => high * 256 + byte, 0);
  const modulus = 256 ** byteCount;
  return isSigned && value >= modulus / 2 ? value - modulus : value;
}

/**
 * Decodes one notification of the 16-bit `characteristic`. Never throws: a truncated packet gives its complete
 * fields, and an unknown characteristic gives none.
 */
export function decodeSensorPacket(characteristic: number, bytes: Uint8Array): SensorPacket {
  const type = findSensorType(characteristic);
  if (!type) return {};
  const { flagByteCount, fields } = PACKET_LAYOUTS[type];
  let flags = readInteger(bytes, 0, { byteCount: flagByteCount });
  if (type === 'bike' && UNFLAGGED_CADENCE_LENGTHS.get(flags) === bytes.length) flags |= BIKE_CADENCE_FLAG;

  const packet: SensorPacket = {};
  let offset = flagByteCount;
  for (const field of fields) {
    if (!isFieldPresent(field, flags)) continue;
    if (offset + field.byteCount > bytes.length) break;
    if (field.name) packet[field.name] = readInteger(bytes, offset, field) / (field.divisor ?? 1);
    offset += field.byteCount;
  }
  if (type === 'heartRate' && isBitSet(flags, CONTACT_SUPPORTED_BIT))
    packet.hasSkinContact = isBitSet(flags, CONTACT_DETECTED_BIT);
  return packet;
}
