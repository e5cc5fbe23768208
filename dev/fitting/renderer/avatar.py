"""Skins the CC0 MakeHuman base mesh onto a CMU skeleton so that its joints equal the mocap joints."""

import json
from collections import defaultdict

import numpy as np
from scipy.sparse import csr_matrix
from scipy.spatial.transform import Rotation

from motion import Motion, compute_alignment, normalize, read_asset

LIMB_CHILDREN = {'UpLeg': 'Leg', 'Leg': 'Foot', 'Arm': 'ForeArm', 'ForeArm': 'Hand'}
HAND_BONES = ('Hand', 'FingerBase', 'HandFinger1', 'Thumb')
MORPH_TARGETS = ('caucasian-male-young', 'universal-male-young-maxmuscle-averageweight')


class Avatar:
    def __init__(self):
        vertices, groups = [], defaultdict(list)
        for line in read_asset('body/base.obj').splitlines():
            kind, *fields = line.split() or ['']
            if kind == 'v':
                vertices.append(fields)
            elif kind == 'g':
                group = fields[0]
            elif kind == 'f':
                groups[group].append([int(field.split('/')[0]) - 1 for field in fields])
        self.vertices = np.array(vertices, float)
        for morph in MORPH_TARGETS:
            deltas = np.loadtxt(read_asset(f'body/{morph}.target').splitlines())
            self.vertices[deltas[:, 0].astype(int)] += deltas[:, 1:]
        self.vertices *= 0.1
        rig = json.loads(read_asset('body/rig.cmu_mb.json'))
        self.heads = {
            name: self.vertices[bone['head'].get('vertex_indices') or np.unique(groups[bone['head']['cube_name']])].mean(0)
            for name, bone in rig.get('bones', rig).items()
        }
        self.weights = {}
        for name, pairs in json.loads(read_asset('body/weights.cmu_mb.json'))['weights'].items():
            self.weights[name] = np.zeros(len(self.vertices))
            for index, weight in pairs:
                self.weights[name][index] = weight
        total = np.maximum(sum(self.weights.values()), 1e-9)
        self.weights = {name: weight / total for name, weight in self.weights.items()}
        body = np.array(groups['body'])
        is_exposed = self.sum_weights('Head', 'Neck', 'Neck1', 'ForeArm', *HAND_BONES) > 0.02
        self.quads = np.concatenate([groups['helper-tights'], body[is_exposed[body].any(1)]]).astype(np.uint32)
        corners = self.vertices[self.quads]
        normals = np.zeros_like(self.vertices)
        np.add.at(normals, self.quads, np.cross(corners[:, 2] - corners[:, 0], corners[:, 3] - corners[:, 1])[:, None])
        self.normals = normalize(normals)

    def sum_weights(self, *suffixes):
        return sum(weight for name, weight in self.weights.items() if name.endswith(suffixes))

    def bind_skeleton(self, motion: Motion, vertices):
        """Returns a function from a pose to the skinned `vertices` and their normals."""
        rest, drivers, entries = motion.rest_positions, [], []
        mesh_hips = (self.heads['LeftUpLeg'] + self.heads['RightUpLeg']) / 2
        mesh_shoulders = (self.heads['LeftArm'] + self.heads['RightArm']) / 2
        rest_hips, rest_shoulders = (rest['LeftUpLeg'] + rest['RightUpLeg']) / 2, (rest['LeftArm'] + rest['RightArm']) / 2
        blend = np.clip((vertices[:, 1:2] - mesh_hips[1]) / (mesh_shoulders - mesh_hips)[1], 0, 1)
        torso = vertices + (1 - blend) * (rest_hips - mesh_hips) + blend * (rest_shoulders - mesh_shoulders)
        for name, weight in self.weights.items():
            indices = np.nonzero(weight * self.normals.any(1))[0]
            side = 'Left' if name[0] == 'L' else 'Right'
            driver = side + 'ForeArm' if name.endswith(HAND_BONES) else name.replace('ToeBase', 'Foot')
            part = driver.removeprefix(side)
            offsets, rotation = vertices[indices] - self.heads[driver], Rotation.identity()
            if part in LIMB_CHILDREN:
                child = side + LIMB_CHILDREN[part]
                source, target = self.heads[child] - self.heads[driver], rest[child] - rest[driver]
                axis, stretch = normalize(source), np.linalg.norm(target) / np.linalg.norm(source) - 1
                offsets, rotation = offsets + np.outer(offsets @ axis, axis) * stretch, compute_alignment(source, target)
            elif part == 'Foot':
                # The BVH zero pose abducts each leg by 20 degrees.
                rotation = Rotation.from_euler('z', 20 if side == 'Left' else -20, degrees=True)
            else:
                offsets = torso[indices] - rest[driver]
            # Homogeneous coordinates in the zero pose: w is 1 for a position and 0 for a normal.
            values = [
                (weight[indices, None] * np.insert(rotation.apply(vectors), 3, w, axis=1)).ravel()
                for vectors, w in ((offsets, 1), (self.normals[indices], 0))
            ]
            entries.append((np.repeat(indices, 4), np.tile(4 * len(drivers) + np.arange(4), len(indices)), *values))
            drivers.append(driver)
        rows, columns, *values = map(np.concatenate, zip(*entries))
        matrices = [csr_matrix((data, (rows, columns)), (len(vertices), 4 * len(drivers)), np.float32) for data in values]

        def skin_vertices(positions, rotations):
            transforms = np.vstack([part for driver in drivers for part in (rotations[driver].T, positions[driver])])
            return [matrix @ transforms.astype(np.float32) for matrix in matrices]

        return skin_vertices
