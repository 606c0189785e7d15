takeaway: A byte is eight bits, about enough for one letter, and each step from kilobyte to megabyte to gigabyte is a thousand times bigger.
keywords: [byte, bit, kilobyte, megabyte, gigabyte, file size, storage full, download speed, megabit]
steps:
  novel-or-selfie:
    title: A novel or a selfie?
    text: Your phone is nearly full. You could delete the complete text of a 500-page novel, or one ordinary photo. Which frees more space?
    reveal: "**The photo**, by about three times. To see why, you need a unit for measuring information."
    icon: mobile-phone
  one-byte:
    text: Computers handle bits in groups of eight. One group is a **byte**. It has 256 possible patterns, enough to give each English letter, digit and punctuation mark its own. So plain English text takes one byte for every character, and a space counts too.
    figure:
      alt: The message "Hi Jo" has five characters, counting the space. Each is stored as a row of eight bits, making five bytes.
      drawing:
        height: 186
        let: { codes: [72, 105, 32, 74, 111], letters: [H, i, space, J, o] }
        svg: |
          <path d="M80 32v-6H300v6" color=blue sw=1.5/><text x=190 y=13 bold color=blue>8 bits make 1 byte</text>
          <repeat n=5 as=j><text x=40 y={51+j*29} bold size=15>{letters[j]}</text>
            <repeat n=8><box x={92+i*28} y={51+j*29} w=24 h=24 rx=5 mono color="{floor(codes[j]/2^(7-i))%2 == 1 ? 'orange' : 'grey'}">{floor(codes[j]/2^(7-i))%2}</box></repeat>
          </repeat>
  count-bits:
    gap: In plain text, each character takes one byte. The message "Call me" therefore takes ___ bits.
    answer: 56
    hint: Count every character, even the one that you cannot see. Then turn bytes into bits.
    why: Six letters and a space make 7 bytes, and 7 × 8 = 56 bits.
  thousands:
    text: Bigger units go up in **thousands**. A kilobyte (kB) is 1,000 bytes, a megabyte (MB) is 1,000 kB, and a gigabyte (GB) is 1,000 MB. At each step, the whole block becomes one small cube of the next.
    figure:
      alt: A block of ten by ten by ten small cubes, with one picked out. A thousand bytes hold a paragraph, a thousand kilobytes a long novel, a thousand megabytes a wall of books and a thousand gigabytes, or a terabyte, a big library.
      caption: Some software counts in steps of 1,024 instead.
      drawing:
        height: 196
        sliders:
          s: { label: Unit, stages: [Kilobyte, Megabyte, Gigabyte, Terabyte], value: 0 }
        let:
          units: [1 byte, 1 kB, 1 MB, 1 GB, 1 TB]
          holds: [one letter, a paragraph, a long novel, a wall of books, a big library]
          hues: [orange-mid, blue-mid, green-mid, purple-mid, yellow-mid]
        svg: |
          <path d="M14 56L54 16H184V146L144 186H14Z" fill={hues[s+1]}/>
          <path d="M131 173h13l4 -4v13l-4 4h-13Z" fill={hues[s]}/>
          <path d="M14 56L54 16H184L144 56Z" fill=white opacity=0.35/><path d="M144 56L184 16V146L144 186Z" fill=black opacity=0.2/>
          <repeat n=11><path d="M{14+i*13} 186V56l40 -40M14 {56+i*13}H144l40 -40M{14+i*4} {56-i*4}h130v130" color=black opacity=0.3 sw=0.7/></repeat>
          <label x=256 y=56 to=172,66 w=120><b>{units[s+1]}</b><br/>{holds[s+1]}</label>
          <path d="M150 180L202 172" color=muted sw=1/><text x=256 y=168><b>{units[s]}</b><br/>{holds[s]}</text>
  mixed-units:
    sort: Four files are listed in different units. Order them by size.
    answer: ["9,000 bytes", 700 kB, 45 MB, 0.2 GB]
    ends: [Smallest, Largest]
    hint: The unit matters more than the number in front of it. Try turning them all into kilobytes.
    why: In kilobytes they are 9, 700, 45,000 and 200,000. Here the biggest number belongs to the smallest file.
  what-is-big:
    text: Words are cheap. A picture must record millions of coloured dots, and a video shows about 30 pictures every second.
    figure:
      alt: Typical sizes are 1 MB for a long novel, 3 MB for a photo, 5 MB for a song and 100 MB for one minute of phone video.
      caption: Typical sizes. They vary with quality.
      bar:
        unit: MB
        horizontal: true
        bars: [[Long novel, 1], [Photo, 3], [Song, 5], [1 min of video, 100]]
        highlight: 1 min of video
  holiday:
    estimate: Your phone has 6 GB free, and each photo takes 3 MB. How many more photos will fit?
    answer: 2000
    unit: photos
    tolerance: 0.05
    hint: Put both sizes into the same unit before you divide.
    why: 6 GB is 6,000 MB, and 6,000 ÷ 3 = 2,000. About an hour of video would fill the same space.
  small-b:
    title: Mind the small b
    text: Files are measured in bytes, with a capital B. Internet speeds are sold in **bits**, with a small b. A connection of 8 Mb a second therefore brings in only 1 MB each second.
    formula: \text{MB a second} = \frac{\text{Mb a second}}{8}
    spoken: Megabytes a second equals megabits a second divided by eight
  download:
    tap: Your connection carries 40 megabits a second. At best, how long does a 200 megabyte game take to arrive?
    answer: 40 seconds
    wrong:
      5 seconds: That treats megabits as megabytes. Each byte is eight bits.
      25 seconds: That divides the file by eight. It is the speed that needs converting.
      200 seconds: That would be 1 MB each second. This connection is faster than that.
    hint: First find how many megabytes arrive each second.
    why: 40 megabits is 5 megabytes, and 200 ÷ 5 = 40 seconds.
