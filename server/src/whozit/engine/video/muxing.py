"""Joining the encoded sections and the audio into the final MP4."""

import heapq
from collections.abc import Iterator, Sequence
from contextlib import ExitStack
from fractions import Fraction
from pathlib import Path
from typing import Any

import av
from av.container import InputContainer
from av.packet import Packet

from whozit.engine.video.encoding import REORDER_DEPTH


def join_sections(
    section_paths: Sequence[Path], audio_path: Path, frame_rate: Fraction, output_path: Path
) -> None:
    """The sections must come from `open_video_encoder` with the same size and frame rate."""
    with ExitStack() as stack:
        sections = [stack.enter_context(av.open(path, "r")) for path in section_paths]
        audio = stack.enter_context(av.open(audio_path, "r"))
        # bitexact leaves out the muxer's name and version.
        options = {"movflags": "faststart", "fflags": "bitexact"}
        output = stack.enter_context(av.open(output_path, "w", "mp4", container_options=options))
        streams = {
            stream.type: output.add_stream_from_template(stream)
            for stream in (sections[0].streams[0], audio.streams[0])
        }
        audio_packets = (packet for packet in audio.demux() if packet.size)
        video_packets = _concatenate_packets(sections, frame_rate)
        for packet in heapq.merge(video_packets, audio_packets, key=_get_decoding_time):
            assert packet.stream is not None
            packet.stream = streams[packet.stream.type]
            output.mux(packet)


def _get_decoding_time(packet: Packet[Any]) -> Fraction:
    return packet.time_base * (packet.dts or 0)


def _concatenate_packets(
    sections: Sequence[InputContainer], frame_rate: Fraction
) -> Iterator[Packet[Any]]:
    frame_count = 0
    for section in sections:
        first_frame_number = frame_count
        for packet in section.demux():
            if packet.pts is None:
                continue
            packet.rescale_ts(av.AVRational(1 / frame_rate))
            packet.pts += first_frame_number
            packet.dts = frame_count - REORDER_DEPTH
            packet.duration = 1
            frame_count += 1
            yield packet
