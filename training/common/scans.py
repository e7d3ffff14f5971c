"""Reads a zipped DICOM scan with pydicom."""

import io
import zipfile
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import pydicom
from numpy.typing import NDArray
from pydicom.uid import ImplicitVRLittleEndian

from common.volume import Volume


@dataclass(frozen=True)
class Frame:
    series_uid: str
    orientation: tuple[float, ...]
    pixel_spacing_mm: tuple[float, ...]
    position_mm: NDArray[np.float64]
    pixels: NDArray[np.float32]


def find_numbers(dataset: pydicom.Dataset, keyword: str) -> list[tuple[float, ...]]:
    """Returns the value of each `keyword` element at any nesting depth, in file order."""
    elements = (element for element in dataset.iterall() if element.keyword == keyword)
    return [tuple(float(number) for number in element.value) for element in elements]


def read_frames(file_bytes: bytes) -> list[Frame]:
    """Returns no frames for a file that is not a positioned DICOM image."""
    dataset = pydicom.dcmread(io.BytesIO(file_bytes), force=True)
    positions_mm = find_numbers(dataset, "ImagePositionPatient") if "PixelData" in dataset else []
    if not positions_mm:
        return []
    if "TransferSyntaxUID" not in dataset.file_meta:
        dataset.file_meta.TransferSyntaxUID = ImplicitVRLittleEndian
    orientation = find_numbers(dataset, "ImageOrientationPatient")[0]
    pixel_spacing_mm = find_numbers(dataset, "PixelSpacing")[0]
    stack = dataset.pixel_array.reshape(-1, dataset.Rows, dataset.Columns).astype(np.float32)
    return [
        Frame(dataset.SeriesInstanceUID, orientation, pixel_spacing_mm, np.array(position), pixels)
        for position, pixels in zip(positions_mm, stack, strict=True)
    ]


def read_scan(zip_path: Path) -> Volume[np.float32]:
    """Returns the stored values of the largest stack of parallel frames in the archive."""
    stacks = defaultdict(list)
    with zipfile.ZipFile(zip_path) as archive:
        for name in archive.namelist():
            for frame in read_frames(archive.read(name)):
                stacks[frame.series_uid, frame.orientation].append(frame)
    frames = max(stacks.values(), key=len)
    row_axis, column_axis = np.reshape(frames[0].orientation, (2, 3))
    normal = np.cross(row_axis, column_axis)
    frames.sort(key=lambda frame: float(frame.position_mm @ normal))

    affine = np.eye(4)
    affine[:3, 0] = row_axis * frames[0].pixel_spacing_mm[1]
    affine[:3, 1] = column_axis * frames[0].pixel_spacing_mm[0]
    affine[:3, 2] = (frames[-1].position_mm - frames[0].position_mm) / (len(frames) - 1)
    affine[:3, 3] = frames[0].position_mm
    return Volume(np.stack([frame.pixels for frame in frames]), affine)
