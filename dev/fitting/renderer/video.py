"""Encodes rendered frames with FFmpeg, with a phone's blur, noise and compression."""

import subprocess

FRAME_RATE = 30


def write_video(path, frames, width, height, rng):
    filters = (
        f'vflip,format=yuv420p,gblur=sigma={rng.uniform(0.5, 0.9):.2f},'
        f'eq=gamma={rng.uniform(0.7, 1.2):.2f}:saturation={rng.uniform(0.7, 1.1):.2f},noise=alls={rng.integers(0, 5)}:allf=t'
    )
    with subprocess.Popen([
        'ffmpeg', '-v', 'error', '-y', '-f', 'rawvideo', '-pix_fmt', 'rgba', '-s', f'{width}x{height}', '-r', str(FRAME_RATE), '-i', '-',
        '-vf', filters, '-c:v', 'libx264', '-preset', 'superfast', '-crf', str(rng.integers(19, 26)), '-threads', '1', str(path),
    ], stdin=subprocess.PIPE) as encoder:
        for frame in frames:
            encoder.stdin.write(frame.tobytes())
    if encoder.returncode != 0:
        raise RuntimeError(f'ffmpeg exited with status {encoder.returncode} for {path}.')
