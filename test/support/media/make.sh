#!/bin/sh
# Makes the small media files in this folder. They are committed, so that the tests need no ffmpeg.
set -e
cd "$(dirname "$0")"

make() {
  name=$1
  seconds=$2
  shift 2
  ffmpeg -v error -y "$@" -t "$seconds" -map_metadata -1 "$name"
}
tone='-f lavfi -i sine=440:sample_rate=16000'
picture='-f lavfi -i testsrc=96x54:10,format=yuv420p'

make clip.webm 12 $picture $tone -c:v libvpx -b:v 12k -c:a libopus -b:a 6k
make clip.mp4 0.3 $picture $tone
make clip.mov 0.3 $picture $tone
make silent.mp4 0.3 $picture
make tone.mp3 12 $tone -q:a 9
for extension in m4a aac flac ogg webm; do
  make "tone.$extension" 0.1 $tone
done
