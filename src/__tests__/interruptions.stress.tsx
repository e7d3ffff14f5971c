import { describeInterruptions } from "@test/stress/describe-interruptions";

describeInterruptions("stress");
