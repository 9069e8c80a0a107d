"""Reads what pyproj does not expose from PROJ's copy of the EPSG dataset."""

import sqlite3
from contextlib import closing
from pathlib import Path
from typing import Any, NamedTuple

from pyproj.datadir import get_data_dir

Box = tuple[float, float, float, float]


class Area(NamedTuple):
    name: str
    description: str
    box: Box


def query(sql: str, *values: object) -> list[Any]:
    uri = (Path(get_data_dir()) / "proj.db").as_uri() + "?mode=ro"
    with closing(sqlite3.connect(uri, uri=True)) as database:
        return database.execute(sql, values).fetchall()


def read_areas() -> dict[int, Area]:
    """Each system's area of use, by code. Several uses merge under the first one's name."""
    areas: dict[int, Area] = {}
    for code, name, description, *box in query(
        """select object_code, name, description, west_lon, south_lat, east_lon, north_lat
           from usage join extent
             on extent.auth_name = extent_auth_name and extent.code = extent_code
           where object_auth_name = 'EPSG' and west_lon is not null
             and object_table_name in ('projected_crs', 'geodetic_crs')
           order by usage.code"""
    ):
        first = areas.get(int(code))
        if first is None:
            areas[int(code)] = Area(name, description, tuple(box))
        elif description not in first.description and box[0] < box[2] and first.box[0] < first.box[2]:
            merged = (*map(min, box[:2], first.box[:2]), *map(max, box[2:], first.box[2:]))
            areas[int(code)] = Area(first.name, f"{first.description} {description}", merged)
    return areas


def point_in(box: Box, across: float, up: float) -> tuple[float, float]:
    """Longitude and latitude at the given fractions of a box, which may cross 180°."""
    west, south, east, north = box
    width = east - west if west < east else east - west + 360
    longitude = (west + width * across + 180) % 360 - 180
    return round(longitude, 3), round(south + (north - south) * up, 3)
