"""Background work: the video job, recovery and retention."""
