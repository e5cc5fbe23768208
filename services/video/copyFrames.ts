import { EncodedPacketSink, EncodedVideoPacketSource, Mp4OutputFormat, Output } from 'mediabunny';
import type { InputVideoTrack, Rotation, Target } from 'mediabunny';

import type { FrameRange } from './snapToFrames';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';

/** A frame at any common rate, NTSC's included, lasts a whole number of these ticks. */
const TICKS_PER_SECOND = 120_000;

/**
 * Copies the frames of `range` to an MP4 file, without decoding them and without sound, location or
 * other tags. It adds the frames that they depend on: an edit list hides those before the range,
 * and a few can follow it.
 */
export async function copyFrames(
  track: InputVideoTrack,
  range: FrameRange,
  target: Target,
  addedRotationDeg: Rotation = 0,
): Promise<void> {
  const toTicks = (timeSeconds: number): number =>
    Math.round((timeSeconds - range.startMs / 1000) * TICKS_PER_SECOND);
  const sink = new EncodedPacketSink(track);
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  const keyPacket = await sink.getKeyPacket(range.startMs / 1000, { verifyKeyPackets: true });
  // The copy goes to the phone's FFmpeg, which has no software decoder for AV1.
  if (!codec || codec === 'av1' || !decoderConfig || !keyPacket) {
    throw new ClipRefusedError('undecodable');
  }

  const source = new EncodedVideoPacketSource(codec);
  const output = new Output({ target, format: new Mp4OutputFormat() });
  output.addVideoTrack(source, {
    rotation: (((await track.getRotation()) + addedRotationDeg) % 360) as Rotation,
    flip: await track.getFlip(),
    // The muxer takes this as its time scale.
    frameRate: TICKS_PER_SECOND,
  });
  await output.start();

  let copiedCount = 0;
  for await (const packet of sink.packets(keyPacket)) {
    // Such a frame of an open group depends on frames before the key frame.
    if (packet.timestamp < keyPacket.timestamp) continue;
    const ticks = toTicks(packet.timestamp);
    // FFmpeg would drop the first frames of a range that starts just before a later key frame.
    const type = packet.sequenceNumber === keyPacket.sequenceNumber ? 'key' : 'delta';
    await source.add(packet.clone({ timestamp: ticks / TICKS_PER_SECOND, type }), {
      decoderConfig,
    });
    if (ticks >= 0 && ticks < toTicks(range.endMs / 1000)) copiedCount += 1;
    if (copiedCount === range.frameCount) break;
  }
  await output.finalize();
}
