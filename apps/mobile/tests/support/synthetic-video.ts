import {
  BufferSource,
  BufferTarget,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

export const FRAME_RATE = 10;
const KEY_FRAME_INTERVAL = 20;

/** A real MP4 container whose packets hold their frame number instead of a picture. */
export async function buildSyntheticVideo(durationSeconds: number, packetBytes = 16) {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(source);
  output.setMetadataTags({ comment: 'Recorded at home' });
  await output.start();
  const decoderConfig = { codec: 'vp8', codedWidth: 1920, codedHeight: 1080 };
  for (let index = 0; index < durationSeconds * FRAME_RATE; index++) {
    const isKeyFrame = index % KEY_FRAME_INTERVAL === 0;
    const data = new Uint8Array(packetBytes);
    // VP8 marks an inter frame with the first byte's lowest bit.
    data.set([isKeyFrame ? 0 : 1, index >> 8, index & 0xff]);
    const type = isKeyFrame ? 'key' : 'delta';
    await source.add(new EncodedPacket(data, type, index / FRAME_RATE, 1 / FRAME_RATE), {
      decoderConfig,
    });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer);
}

export function openSyntheticVideo(bytes: Uint8Array) {
  return new Input({ formats: [MP4], source: new BufferSource(bytes) });
}

/** Returns the number that the frame at `timeSeconds` had in the uncut video. */
export async function readFrameNumber(bytes: Uint8Array, timeSeconds: number) {
  const track = await openSyntheticVideo(bytes).getPrimaryVideoTrack();
  const { data } = await new EncodedPacketSink(track).getPacket(timeSeconds);
  return (data[1] << 8) + data[2];
}
