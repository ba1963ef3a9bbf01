/*
 * Preloaded in place of libpulse-simple, so that an unmodified fldigi records from a file.
 * It reads rx.raw (mono float32) from the working directory, and deletes it at its end.
 */
#include <stdio.h>
#include <string.h>
#include <unistd.h>

#define MICROSECONDS_PER_FRAME 125
#define SPEED_FACTOR 60

static FILE *input_file;

void *pa_simple_new() { return &input_file; }
void pa_simple_free() {}
int pa_simple_flush() { return 0; }
int pa_simple_write() { return 0; }
unsigned long long pa_simple_get_latency() { return 0; }

int pa_simple_read(void *stream, float (*frames)[2], size_t byte_count) {
  size_t frame_count = byte_count / sizeof *frames;
  memset(frames, 0, byte_count);
  if (!input_file) input_file = fopen("rx.raw", "rb");
  usleep(frame_count * MICROSECONDS_PER_FRAME / (input_file ? SPEED_FACTOR : 1));
  for (size_t index = 0; input_file && index < frame_count; index++) {
    if (fread(frames[index], sizeof(float), 1, input_file) == 1) {
      frames[index][1] = frames[index][0];
    } else {
      fclose(input_file);
      input_file = NULL;
      unlink("rx.raw");
    }
  }
  return 0;
}
