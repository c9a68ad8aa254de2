"""The JPEG shown in the list of results."""

import cv2

from whozit.engine.video.picture import Picture

THUMBNAIL_SHORT_SIDE = 360
JPEG_QUALITY = 85


def encode_thumbnail(picture: Picture) -> bytes:
    scale = THUMBNAIL_SHORT_SIDE / min(picture.size)
    image = cv2.cvtColor(picture.convert_to_rgb(), cv2.COLOR_RGB2BGR)
    image = cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    return cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])[1].tobytes()
