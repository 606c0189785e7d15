takeaway: TCP builds reliable delivery on an unreliable network by numbering the data, acknowledging what arrives and resending what does not.
keywords: [TCP, acknowledgement, packet loss, timeout, resend, window, lag, download speed, UDP]
steps:
  silence:
    title: Nobody reports a loss
    text: A busy router drops packets without telling anyone. Yet downloads arrive complete. The two ends arrange this themselves, with rules called **TCP**. The receiver sends back an **acknowledgement**, or ACK. The sender keeps a copy of each packet and starts a timer. No ACK before the **timeout**? Send it again.
    figure:
      alt: Time runs down between a sender and a receiver. Packet 1 arrives and is acknowledged. Packet 2 is lost. After a timeout it is sent again and acknowledged.
      drawing:
        height: 232
        svg: |
          <text x=76 y=12 bold>Sender</text><text x=272 y=12 bold>Receiver</text>
          <arrow from=76,24 to=76,228 color=muted/><arrow from=272,24 to=272,228 color=muted/>
          <arrow from=78,34 to=270,56 color=blue/><text x=176 y=32 color=blue bold>packet 1</text>
          <arrow from=270,60 to=78,82 color=green/><text x=222 y=80 color=green bold>ACK</text>
          <path d="M78 90L190 103" color=blue/><path d="M192 96l14 14m0 -14l-14 14" color=red sw=3/><text x=128 y=111 color=blue bold>packet 2</text>
          <path d="M70 90h-7v68h7" color=orange fill=none/><icon name=hourglass-done x=32 y=112 size=26/><text x=31 y=138 color=orange size=12 bold>timeout</text>
          <arrow from=78,158 to=270,180 color=blue/><text x=184 y=153 color=blue bold>packet 2 again</text>
          <arrow from=270,184 to=78,206 color=green/><text x=222 y=204 color=green bold>ACK</text>
  lost-ack:
    tap: In a TCP download, packet 7 arrives safely, but its acknowledgement is lost, and nothing else is in flight. What does the sender do?
    answer: Sends packet 7 again
    wrong:
      Carries on as if all were well: It cannot see that the packet arrived. All it hears is silence.
      Waits for a router to resend the ACK: Routers keep no copies of what they drop.
      Starts the whole file again: Earlier packets were acknowledged, so they are known to be safe.
    hint: From the sender's side, does this look any different from a lost packet?
    why: Silence has two possible causes, and the sender cannot tell them apart. The receiver gets 7 twice, recognises the number and discards the copy.
  next-needed:
    text: In practice, many packets travel at once. Each ACK names the **first piece still missing**. After 1, 2 and 3, it says "4 next". If 5 and 6 then arrive, the receiver keeps them but repeats "4 next". Repeats tip the sender off, often before the timeout.
  fill-gap:
    gap: A TCP receiver holds packets 1, 2, 4, 5 and 7. Then packet 3 arrives. Its acknowledgement now asks for packet ___.
    answer: 6
    accept: [six]
    hint: How far does the unbroken run from the start now reach?
    why: Packets 4 and 5 were kept, so filling the hole completes 1 to 5. One ACK confirms them all. Real TCP numbers bytes instead of packets, but the idea is the same.
  window:
    text: The amount that may be sent without waiting for an ACK is the **window**. Here the sender can put out a packet every 10 ms, but an ACK comes back 80 ms after its packet sets off. With a small window, the cable spends most of its time empty.
    figure:
      alt: Packets slant from a sender's timeline to a receiver's, and acknowledgements slant back 80 milliseconds after each set off. A slider sets the window, and idle gaps show on the sender's line.
      drawing:
        height: 168
        sliders:
          windowSize: { label: Window, min: 1, max: 12, step: 1, value: 2, unit: packets }
        let: { sentCount: 'min(windowSize, 8)' }
        readouts: { Sender busy: '{round(sentCount*12.5)}%' }
        svg: |
          <text x=16 y=12 anchor=start bold>Sender</text><rect x=16 y=24 w=288 h=14 fill=grey-soft/>
          <path d="M16 122H304" color=muted/><text x=304 y=136 anchor=end bold>Receiver</text>
          <arrow from=16,138 to=160,138 both color=muted sw=1.2/><text x=88 y=154 color=muted>80 ms round trip</text>
          <repeat n=8><g if="i < sentCount">
            <rect x={16+i*18} y=24 w=17 h=14 fill=blue-mid/><rect x={160+i*18} y=24 w=17 h=14 fill=purple-mid/>
            <arrow from={16+i*18},40 to={88+i*18},121 color=blue sw=1.4/><arrow from={88+i*18},121 to={160+i*18},40 color=green sw=1.2 dashed/>
          </g></repeat>
  fill-the-pipe:
    estimate: A sender can put out a packet every 10 ms, and each is acknowledged 80 ms after it sets off. What is the smallest window that keeps the sender busy all the time?
    figure: window
    answer: 8
    unit: packets
    tolerance: 0
    hint: How many packets could be sent while waiting for the first reply?
    why: Eight packets fill the 80 ms wait exactly. A bigger window gains nothing, but a more distant receiver would need one.
  download-speeds:
    sort: These downloads are limited only by sending one window per round trip. Order them by speed.
    answer: ["10 packets, 200 ms round trip", "20 packets, 200 ms round trip", "10 packets, 50 ms round trip", "5 packets, 10 ms round trip"]
    ends: [Slowest, Fastest]
    hint: Work out how many round trips fit into a second.
    why: They manage 50, 100, 200 and 500 packets a second. This is one reason that popular sites keep copies of their files near their users.
  too-late:
    title: When late is worse than lost
    icon: telephone-receiver
    text: TCP delivers everything in order, so one missing packet holds up all those behind it. That suits a bank statement. In a live call, a syllable resent half a second late is useless. Calls and fast games mostly use **UDP**, which leaves gaps and keeps going.
