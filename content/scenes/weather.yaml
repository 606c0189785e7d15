mapWidth: 2048
